import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { files } from './Files';
import { convertPathToUri } from './FileUris';

// Both platforms cache decoded images by URI, and a new photo can take the name
// of a removed one. The query makes the URI specific to the file's content.
const getVersionedUri = async path => {
  // If stat fails, so does the Image, which then calls onError.
  const entry = await files.stat(path).catch(() => null);
  const version = entry ? `${entry.modifiedAt}-${entry.size}` : 'missing';
  return `${convertPathToUri(path)}?version=${version}`;
};

const FileImage = ({ path, ...imageProps }) => {
  const [resolved, setResolved] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    getVersionedUri(path).then(uri => {
      if (isCurrent) {
        setResolved({ path, uri });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [path]);

  if (resolved?.path !== path) {
    return <View style={imageProps.style} />;
  }
  return (
    <Image
      resizeMethod="resize"
      {...imageProps}
      source={{ uri: resolved.uri }}
    />
  );
};

export default FileImage;

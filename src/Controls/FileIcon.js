import { getEntryKind } from '../Core/FileEntries';
import IconDisc from './IconDisc';

const ICON_PROPS_BY_KIND = {
  directory: { icon: 'folder', tone: 'primary' },
  csv: { icon: 'file-table-outline', tone: 'success' },
  zip: { icon: 'zip-box-outline', tone: 'warning' },
  pdf: { icon: 'file-chart-outline', tone: 'danger' },
  photo: { icon: 'image-outline', tone: 'neutral' },
  other: { icon: 'file-outline', tone: 'neutral' },
};

/** `entry` is `{ name, isDirectory }`. */
const FileIcon = ({ entry }) => (
  <IconDisc {...ICON_PROPS_BY_KIND[getEntryKind(entry)]} />
);

export default FileIcon;

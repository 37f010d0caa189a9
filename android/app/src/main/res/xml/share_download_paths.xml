<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides react-native-share's resource of this name, which omits the documents directory. -->
<paths>
    <files-path name="reports" path="Reports/" />
</paths>

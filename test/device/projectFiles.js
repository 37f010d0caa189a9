import fs from 'fs';
import path from 'path';

export const getProjectPath = relativePath =>
  path.join(__dirname, '../..', relativePath);

export const readProjectFile = relativePath =>
  fs.readFileSync(getProjectPath(relativePath), 'utf8');

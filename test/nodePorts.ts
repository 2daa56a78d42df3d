import { v7 } from 'uuid';
import type { BookPorts } from '../src/storage/book';
import { nodeDatabases } from './nodeDatabases';
import { nodeFiles } from './nodeFiles';

/** A book's ports on real SQLite and real files under one folder. */
export const nodePorts = (root: string): BookPorts => ({
  databases: nodeDatabases(root),
  files: nodeFiles(root),
  now: () => new Date(),
  newId: () => v7(),
});

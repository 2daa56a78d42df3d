import { removeTempFolders } from './tempFolder';

afterAll(removeTempFolders);

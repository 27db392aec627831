import { Global, Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings/settings';
import { DirectoryFileStore } from './directory-file-store';
import { DownloadService } from './download.service';
import { FileCleanupService } from './file-cleanup.service';
import { FileStore } from './file-store';
import { FileController } from './file.controller';
import { FileService } from './file.service';
import { S3FileStore } from './s3-file-store';
import { TemporaryFiles } from './temporary-files';

@Global()
@Module({
  controllers: [FileController],
  providers: [
    {
      provide: FileStore,
      inject: [SETTINGS],
      useFactory: async ({ s3, FILES_DIR }: Settings): Promise<FileStore> =>
        s3 ? S3FileStore.createStore(s3) : new DirectoryFileStore(FILES_DIR),
    },
    DownloadService,
    FileCleanupService,
    FileService,
    TemporaryFiles,
  ],
  exports: [FileCleanupService, FileService, FileStore, TemporaryFiles],
})
export class StorageModule {}

import { Global, Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings/settings';
import { DirectoryFileStore } from './directory-file-store';
import { DownloadService } from './download.service';
import { FileCleanupService } from './file-cleanup.service';
import { FileStore } from './file-store';
import { FileController } from './file.controller';
import { FileService } from './file.service';
import { TemporaryFiles } from './temporary-files';

@Global()
@Module({
  controllers: [FileController],
  providers: [
    {
      provide: FileStore,
      inject: [SETTINGS],
      useFactory: (settings: Settings): FileStore => new DirectoryFileStore(settings.FILES_DIR),
    },
    DownloadService,
    FileCleanupService,
    FileService,
    TemporaryFiles,
  ],
  exports: [FileCleanupService, FileService, FileStore, TemporaryFiles],
})
export class StorageModule {}

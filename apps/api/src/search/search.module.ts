import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module';
import { DocumentModule } from '../document/document.module';
import { TaskModule } from '../task/task.module';
import { SearchController } from './search.controller';
import { SearchService } from './search.service';

@Module({
  imports: [ChatModule, DocumentModule, TaskModule],
  controllers: [SearchController],
  providers: [SearchService],
})
export class SearchModule {}

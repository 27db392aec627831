import { Controller, Get, Query } from '@nestjs/common';
import type { Page, SearchResult } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import { CurrentGrant, Returns } from '../http/route.decorators';
import { SearchQueryDto, SearchResultPageDto } from './dto/search.dto';
import { SearchService } from './search.service';

@Controller('search')
@Access('organization')
export class SearchController {
  constructor(private readonly searchService: SearchService) {}

  @Get()
  @Returns(SearchResultPageDto)
  searchRecords(
    @CurrentGrant() grant: Grant,
    @Query() query: SearchQueryDto,
  ): Promise<Page<SearchResult>> {
    return this.searchService.searchRecords(grant, query);
  }
}

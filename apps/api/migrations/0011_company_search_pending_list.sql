ALTER INDEX "companies_search_index" RESET (gin_pending_list_limit);

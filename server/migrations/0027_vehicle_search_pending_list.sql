-- Up Migration

-- A check-in updates its vehicle, which inserts all of its trigrams again. The pending list batches that, and each
-- search reads the list.
ALTER INDEX vehicles_company_id_search_text_idx SET (fastupdate = on, gin_pending_list_limit = 64);

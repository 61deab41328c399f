DROP TABLE sync_records, sync_counters, sync_epoch;

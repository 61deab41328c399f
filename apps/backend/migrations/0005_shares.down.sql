DROP TABLE share_snapshots, shares;

DROP TABLE calendar_links, calendar_revocations, calendar_authorizations;
DROP FUNCTION queue_calendar_revocation;

DROP TABLE rate_limits, email_codes, sessions, users;

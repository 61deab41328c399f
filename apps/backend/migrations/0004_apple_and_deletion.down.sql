DROP TABLE deleted_users, apple_revocations, apple_identities, apple_nonces;

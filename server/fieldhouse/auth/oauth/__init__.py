"""The OAuth 2 authorization server, on Authlib. It runs inside `AsyncSession.run_sync`."""

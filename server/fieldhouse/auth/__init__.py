"""User accounts, sign-in and request authentication."""

"""Outgoing mail and its outbox."""

"""Spaces for rent: their terms, free slots, quotes and rental requests."""

"""Branches, their updates and membership types."""

"""Stored notifications and their delivery."""

"""Removal of people and their data."""

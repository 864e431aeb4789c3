"""Branches of the center."""

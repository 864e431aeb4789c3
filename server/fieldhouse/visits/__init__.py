"""Admissions at a branch's door."""

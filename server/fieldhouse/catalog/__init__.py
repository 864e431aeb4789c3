"""Defines what a branch offers: spaces, offerings, occurrences, forms and eligibility rules."""

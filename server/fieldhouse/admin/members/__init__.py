"""Households, people, their logins and their deletion requests."""

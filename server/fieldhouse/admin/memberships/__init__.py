"""Selling memberships, their prices, and the dues of existing households."""

"""Households, their people and their memberships."""

"""Aggregates revenue, enrollment, attendance and memberships for the back office."""

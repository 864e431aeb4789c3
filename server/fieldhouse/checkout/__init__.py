"""Workflows that span registrations, billing and tickets: register, pay, cancel and refund."""

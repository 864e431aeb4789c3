"""Runs the writes that span registrations and billing: register, purchase, approve and cancel."""

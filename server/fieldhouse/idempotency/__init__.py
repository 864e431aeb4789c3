"""Idempotency keys, which apply a write once and let its sender look up the outcome."""

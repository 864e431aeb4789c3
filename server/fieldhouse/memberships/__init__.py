"""Membership prices, dues, holds and cancellation."""

"""Registrations, with the capacity, waitlist and overlap rules of every kind of offering."""

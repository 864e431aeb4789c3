"""Registrations, rental requests, rosters and signed forms."""

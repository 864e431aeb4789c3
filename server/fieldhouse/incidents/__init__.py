"""Incident reports by staff and volunteers, with their photos and follow-up."""

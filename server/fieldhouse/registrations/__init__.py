"""Decides who has a spot: states, capacity, holds, waitlists, overlaps and required forms."""

"""Rosters, attendance marks, pickups and safety sheets."""

"""Event tickets: one opaque code for each unit of a registration's quantity."""

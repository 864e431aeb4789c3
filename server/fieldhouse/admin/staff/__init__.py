"""Tasks and incidents."""

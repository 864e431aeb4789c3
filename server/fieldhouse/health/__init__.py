"""Health records, immunizations, emergency contacts and authorized pickups."""

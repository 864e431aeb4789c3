"""Messages that staff and admins write to a group of households."""

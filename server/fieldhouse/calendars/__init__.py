"""Private iCalendar feeds of members' schedules."""

"""The report pages and their exports."""

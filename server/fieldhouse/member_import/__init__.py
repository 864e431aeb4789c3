"""Imports households and their people from a spreadsheet, and invites them."""

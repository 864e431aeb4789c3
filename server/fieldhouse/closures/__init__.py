"""Keeps the holidays and closures of each branch."""

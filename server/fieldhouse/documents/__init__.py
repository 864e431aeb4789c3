"""Renders receipts and childcare statements as PDF files."""

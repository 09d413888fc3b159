"""Writes the demo data to PostgreSQL."""

"""Reads CSV files as spreadsheets save them. Pure functions, safe to run in a process pool."""

"""Demo data as pure functions of the date. Nothing here touches a database."""

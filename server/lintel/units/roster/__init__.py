"""Import of units and residents from a CSV or XLSX file."""

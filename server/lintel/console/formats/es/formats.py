# Django's default, "8 de enero de 2027 a las 05:03", wraps in a list's columns.
DATETIME_FORMAT = "j b Y, H:i"

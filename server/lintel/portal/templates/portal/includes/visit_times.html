{{ visit.start_at|date:"D j M, H:i" }} – {% if visit.start_at|date:"z" != visit.end_at|date:"z" %}{{ visit.end_at|date:"D j M," }} {% endif %}{{ visit.end_at|date:"H:i" }}

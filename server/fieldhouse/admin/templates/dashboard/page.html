{% extends "layout.html" %}

{% block title %}Today{% endblock %}

{% extends "auth/layout.html" %}

{% block title %}{{ _("Just a moment") }}{% endblock %}

{% block content %}
<p>{{ error.message }}</p>
<a class="button" href="?{{ query }}">{{ _("Try again") }}</a>
{% endblock %}

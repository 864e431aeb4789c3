{% extends "auth/invalid_link.html" %}

{% block content %}
<p>{{ _("It has expired or was already used. Check your email address under Account in the app.") }}</p>
<a class="button" href="fieldhouse://">{{ _("Open the app") }}</a>
{% endblock %}

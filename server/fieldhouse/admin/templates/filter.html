{% set selected_value = filter.get_value(request.query_params) %}
{% if options %}
{% set other_parameters = request.url.remove_query_params(["page", filter.parameter_name]).query %}
{% set prefix = (other_parameters ~ "&" if other_parameters else "") ~ filter.parameter_name %}
<nav class="chips" aria-label="{{ filter.title }}">
  {% for value, label in options.items() %}
  <a href="?{{ prefix }}={{ value | urlencode }}" {% if value == selected_value %}aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endif %}

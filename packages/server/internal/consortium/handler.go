package consortium

type Handler struct{ Service *Service }

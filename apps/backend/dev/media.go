package main

func generateMissingMedia(string) error { return nil }
